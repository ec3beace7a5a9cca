import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Report } from './parts';

/** A browser has no file to share: its print dialog saves the PDF. */
export const canShareReports = Platform.OS !== 'web';

async function pdfFile({ html, fileName, paper }: Report) {
  const { width, height, margin } = paper.points;
  // iOS takes its margins from here, and Android from the page's styles.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const named = new File(Paths.cache, `${fileName}.pdf`);
  await new File(uri).move(named, { overwrite: true });
  return named.uri;
}

export async function shareReport(report: Report) {
  const type = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
  await shareAsync(await pdfFile(report), { ...type, dialogTitle: report.fileName });
}

/** expo-print would print the app's own page. Browsers name the file after the outer page's title. */
function printFrame({ fileName }: Report, frame: HTMLIFrameElement) {
  const { title } = document;
  document.title = fileName;
  frame.contentWindow?.addEventListener('afterprint', () => (document.title = title), {
    once: true,
  });
  frame.contentWindow?.print();
}

/** `frame` is the preview in a browser, and null on a phone. */
export async function printReport(report: Report, frame: HTMLIFrameElement | null) {
  if (frame) return printFrame(report, frame);
  // On iOS, expo-print always presets double-sided printing.
  const html = Platform.OS === 'ios' ? (report.duplexHtml ?? report.html) : report.html;
  const uri = await pdfFile({ ...report, html });
  await printAsync({ uri, orientation: report.paper.orientation }).catch((error) => {
    // iOS rejects when its print dialog is merely closed.
    if (error?.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}
