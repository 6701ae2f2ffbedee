export { default } from '@/components/devices/DevicesScreen';
