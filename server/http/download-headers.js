/**
 * RFC 8187 also reserves four marks that URLs allow.
 * @param {string} text
 */
const encodeHeaderValue = (text) =>
  encodeURIComponent(text).replace(/['()*]/g, (mark) => `%${mark.charCodeAt(0).toString(16)}`);

/**
 * Even opened by its address, a file is saved, and nothing in it runs.
 * @param {string} name
 */
export const downloadHeaders = (name) => ({
  'content-disposition': `attachment; filename*=UTF-8''${encodeHeaderValue(name)}`,
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
});
