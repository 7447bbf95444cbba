/* eslint-disable no-extend-native */
// What a phone has, and the older Hermes of the command line lacks. Add nothing that a phone lacks.

Array.prototype.at ??= function (index) {
  return this[index < 0 ? this.length + index : index];
};

globalThis.TextEncoder ??= class {
  encode(text) {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
};

/** Like Expo's, it reads UTF-8 alone. */
globalThis.TextDecoder ??= class {
  constructor(encoding = 'utf-8') {
    if (!/^utf-?8$/i.test(encoding)) throw new RangeError(`Unknown encoding: ${encoding}`);
  }
  decode(bytes = []) {
    const letters = Array.from(bytes, (byte) => String.fromCharCode(byte));
    return decodeURIComponent(escape(letters.join('')));
  }
};
