import { bigint, customType, timestamp } from 'drizzle-orm/pg-core';

/** For times from the server's own clock. A device's times stay inside its record. */
export const moment = () => timestamp({ withTimezone: true });

/** A value of the rider's change counter. */
export const changeNumber = () => bigint({ mode: 'number' }).notNull();

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
