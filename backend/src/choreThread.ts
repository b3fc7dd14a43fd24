// The entry of the release's worker thread.
export { default } from './services/chores/doChore'
