// A browser does nothing once its tab is closed.
export {};
