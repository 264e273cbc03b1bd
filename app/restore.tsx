export { RestoreScreen as default } from '@/components/dataTransfer/RestoreScreen';
