export const history = `
create table rated_powers (
  user_id uuid not null references users on delete cascade,
  model text not null,
  watts integer not null,
  primary key (user_id, model)
);

alter table latest_reports add key_figures text;
alter table latest_reports alter key_figures set statistics 0;
update latest_reports set key_figures = (
  select json_build_array(cells->0, cells->4,
    (select max(value::float8) from json_array_elements_text(cells->2)),
    (select max(value::float8) from json_array_elements_text(coalesce(cells->>7, '[]')::json)),
    cells->8, json_array_length(cells->6))
  from cast(report as json) as cells)
where report is not null;
`;
