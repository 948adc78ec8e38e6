export type BluetoothState =
  'unknown' | 'poweredOn' | 'poweredOff' | 'unauthorized' | 'unsupported';

export interface BluetoothAdapter {
  /** Calls `listener` with the current state and each change. */
  subscribeToState(listener: (state: BluetoothState) => void): () => void;
}
