export { LiveScreen as default } from '~/components/sign-in/live-screen';
