export { emitEvent, emitWithAck, startRealtime } from './connection';
export {
  subscribeToConnect,
  subscribeToEvent,
  useRealtimeEvent,
  useRealtimeStore,
} from './subscriptions';
