export const watching = `
create table latest_reports (
  machine_id uuid primary key references machines on delete cascade,
  seen_at timestamptz not null,
  mode text not null,
  report json not null
);

create table alert_rules (
  user_id uuid primary key references users on delete cascade,
  rules jsonb not null
);
`;
