/** A receipt without `expires_at` is kept for good, as all those of the first release are. */
export function receiptsExpire(): string[] {
  return [
    'alter table receipts add column expires_at bigint',
    'create index receipts_by_expiry on receipts (expires_at) where expires_at is not null',
  ];
}
