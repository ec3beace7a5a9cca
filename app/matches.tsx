export { AllMatchesScreen as default } from '@/components/home/AllMatchesScreen';
