export interface Clock {
  /** The current instant. Its local fields are in the device's time zone. */
  getNow(): Date;
  /** The device's IANA time zone name. */
  getTimeZone(): string;
}
