export { BatchScreen as default } from '~/components/batch/batch-screen';
