-- A key remembers which record it made, not the answer, so that nothing deleted
-- stays here. An upload is known by the key in its address. Emptying `response`
-- in the same rewrite takes the answers off the disk; dropping it would not.
alter table idempotency_keys
  alter record_id type text
    using coalesce(response ->> 'id', substring(response ->> 'url' from '/media/(.*)')),
  alter response type json using null;
alter table idempotency_keys drop response;
