import { useLocales } from 'expo-localization';
import { getPaperSize } from '@/lib/report/paper';

/** The office paper of the device's region. */
export const usePaperSize = () => getPaperSize(useLocales()[0].regionCode);
