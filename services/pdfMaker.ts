export interface PdfMaker {
  /**
   * Prints the HTML on A4 and resolves with the path of a file in the cache.
   * It sets the page margins itself, so the HTML declares none.
   */
  print(html: string): Promise<string>;
}

export const PAGE_MARGIN_POINTS = 36;
