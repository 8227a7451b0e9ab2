/** The source of business time. SQL receives it as a parameter and never calls now(). */
export interface Clock {
  getCurrentTime(): Date;
}
