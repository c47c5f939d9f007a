export { buildProductionServer as setup } from '../../dev/production-process.ts';
