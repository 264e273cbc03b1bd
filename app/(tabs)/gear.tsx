export { GearScreen as default } from '@/components/gear/GearScreen';
