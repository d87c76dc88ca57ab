export { ExtractScreen as default } from '~/components/extract/extract-screen';
