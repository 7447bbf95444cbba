/** Every record that the app has stored in this browser, by key. */
export function storedRecords(page) {
  return page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await resultOf(indexedDB.open('tapoff'));
    const store = database.transaction('records').objectStore('records');
    const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll()].map(resultOf));
    return Object.fromEntries(keys.map((key, index) => [key, JSON.parse(texts[index]).value]));
  });
}
