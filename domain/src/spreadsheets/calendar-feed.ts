export interface CalendarFeed {
  /** Null while the member has no link. */
  createdAt: string | null;
}

/** Only a hash of the link's token is kept, so this is the one time that the link is given. */
export interface NewCalendarFeed extends CalendarFeed {
  /** Follows the server's address. */
  path: string;
}
