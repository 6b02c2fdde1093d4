/** @param {string} uri a blob: or data: address */
export const readBytes = async (uri) => (await fetch(uri)).arrayBuffer();
