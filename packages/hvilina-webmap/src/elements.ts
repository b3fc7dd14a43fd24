/** Leaflet reads a string as HTML, so text that people typed reaches it inside an element. */
export const textElement = (text: string): HTMLElement => Object.assign(document.createElement('div'), { textContent: text })
