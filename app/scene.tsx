export { SceneScreen as default } from '@/components/scene/SceneScreen';
