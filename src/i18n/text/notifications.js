export const en = {
  errors: {},
};

/** @type {typeof en} */
export const fr = {
  errors: {},
};
