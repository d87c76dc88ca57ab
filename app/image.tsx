export { ImageScreen as default } from '~/components/images/image-screen';
