export * from './endpoints/health';
export * from './endpoints/api.schemas';
