export { SourceScreen as default } from '~/components/result/source-screen';
