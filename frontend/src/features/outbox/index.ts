export * from './components/OutboxNotice';
export { queueTripRecord } from './services/queue.service';
