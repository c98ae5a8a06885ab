export const holds = `
alter table machines add hold_reason text, add hold_until timestamptz;
update waves set settings = settings || '{"perAgent": false}';
`;
