export const delivery = `
-- A notice that is already in the feed keeps the one language that it was written in.
alter table pushes add severity text, add words jsonb;
update pushes set
  severity = case when data ->> 'type' in ('overTemp', 'hardwareFault', 'poolChanged')
    then 'critical' else 'warning' end,
  words = jsonb_build_object(
    'en', jsonb_build_object('title', title, 'body', body),
    'pt-BR', jsonb_build_object('title', title, 'body', body));
alter table pushes alter severity set not null, alter words set not null, drop title, drop body;

alter table push_tokens add locale text not null default 'en';
update push_tokens set locale = users.locale from users where users.id = user_id;
alter table push_tokens alter locale drop default;

alter table outbox add queue text not null default '';

create table destinations (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  host text not null,
  sealed text not null,
  format text not null,
  min_severity text not null,
  created_at timestamptz not null,
  delivered_at timestamptz,
  last_failure jsonb
);
create index on destinations (user_id);
`;
