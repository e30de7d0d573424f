import { printAsync } from 'expo-print';

/** iOS rejects with this code when the user closes the print dialog. */
const DISMISSED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';
/** In points. iOS ignores the CSS `@page` margin that Android uses. */
const PAGE_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

/** Opens the system print dialog. Closing the dialog is not a failure. */
export async function printHtml(html: string): Promise<void> {
  try {
    await printAsync({ html, margins: PAGE_MARGINS });
  } catch (error) {
    const isDismissed =
      error instanceof Error &&
      'code' in error &&
      error.code === DISMISSED_ERROR_CODE;
    if (!isDismissed) throw error;
  }
}
