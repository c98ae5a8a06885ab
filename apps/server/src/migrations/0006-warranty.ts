export const warranty = `
create table warranty_records (
  serial text primary key,
  model text,
  ship_date date,
  warranty_end date not null
);

create table warranty_cache (
  serial text primary key,
  facts jsonb,
  fetched_at timestamptz not null
);
`;
