export { createReplayTimeline, type ReplayTimeline } from './createReplayTimeline';
