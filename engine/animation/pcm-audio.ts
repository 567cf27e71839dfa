export interface PcmAudio {
  readonly sampleRateHz: number;
  readonly channelCount: number;
  /** Interleaved by channel. */
  readonly samples: Int16Array;
}
