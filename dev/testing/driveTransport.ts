/** Returns a drive transport that records each write, and settles it after `latencyMs`. */
export function createRecordingTransport() {
  const transport = {
    latencyMs: 0,
    isConnected: true,
    /** Follows the frames and disconnects only: the robot's own watchdog would hide a missing stop. */
    isRobotMoving: false,
    inFlightCount: 0,
    maxInFlightCount: 0,
    frames: [] as { left: number; right: number; writtenAtMs: number }[],
    setConnected(isConnected) {
      transport.isConnected = isConnected;
      if (!isConnected) transport.isRobotMoving = false;
    },
    async writeDriveFrame(left, right) {
      if (!transport.isConnected) throw new Error('The link is closed');
      transport.frames.push({ left, right, writtenAtMs: performance.now() });
      transport.isRobotMoving = left !== 0 || right !== 0;
      transport.inFlightCount += 1;
      transport.maxInFlightCount = Math.max(transport.maxInFlightCount, transport.inFlightCount);
      if (transport.latencyMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, transport.latencyMs));
      }
      transport.inFlightCount -= 1;
      if (!transport.isConnected) throw new Error('The link closed during the write');
    },
  };
  return transport;
}
