export { InsuranceScreen as default } from '@/components/dataTransfer/InsuranceScreen';
