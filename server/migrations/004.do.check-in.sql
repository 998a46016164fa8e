-- The player's position is never stored.
CREATE TABLE check_ins (
  id uuid NOT NULL,
  -- No foreign keys: these rows are never deleted, and checking a branch would lock a row that a whole queue shares.
  user_id uuid NOT NULL,
  branch_id uuid NOT NULL,
  merchant_id uuid NOT NULL,
  -- The day on which it counted, which is later than the branch's date for a player who has flown west.
  day date NOT NULL,
  at timestamptz NOT NULL,
  xp_awarded int NOT NULL,
  streak_days int NOT NULL DEFAULT 1,
  -- The missed days before this one that a freeze or a journey covered.
  covered jsonb NOT NULL DEFAULT '[]',
  CONSTRAINT check_ins_once_a_day PRIMARY KEY (user_id, day, branch_id)
);

CREATE INDEX branches_by_place ON branches USING gist (point(lng, lat)) WHERE closed_at IS NULL;

-- Text without case or accents, as searchForm in core makes it.
CREATE FUNCTION search_form(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
  SELECT translate(
    replace(lower(translate(
      regexp_replace(normalize($1, NFKD), '[\u0300-\u036f]', '', 'g'),
      -- In the C locale lower() knows only ASCII.
      'ØŁĐÆŒÞÐẞΑΒΓΔΕΖΗΘΙΚΛΜΝΞΟΠΡΣΤΥΦΧΨΩЂЄЅІЈЉЊЋЏҐАБВГДЕЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ',
      'øłđæœþðßαβγδεζηθικλμνξοπρστυφχψωђєѕіјљњћџґабвгдежзийклмнопрстуфхцчшщъыьэюя')), 'ß', 'ss'), 'øłđıς’', 'oldiσ''')
$$;

CREATE INDEX branches_by_city ON branches ((search_form(city) COLLATE "C"), id) WHERE closed_at IS NULL;
