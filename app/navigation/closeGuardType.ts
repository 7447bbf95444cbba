/** Has the platform ask before it closes the app, until the returned function is called. */
export type GuardClose = () => () => void;
