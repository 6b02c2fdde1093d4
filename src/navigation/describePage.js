/**
 * Tells a browser the page's language and colour scheme. A phone has no page.
 * @type {(page: { language: string, dark: boolean }) => void}
 */
export const describePage = () => {};
