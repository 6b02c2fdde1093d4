/** For a route's `stringify`: React Navigation leaves out a parameter that reads "undefined". */
export const leftOut = () => 'undefined';
