-- PL/pgSQL keeps its plan, where a SQL function that reads a table is planned again in every transaction.
CREATE OR REPLACE FUNCTION search_text_of(template uuid) RETURNS text LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN (SELECT search_form(t.name || ' ' || coalesce(m.name, ''))
    FROM templates t LEFT JOIN merchants m ON m.id = t.merchant_id WHERE t.id = template);
END $$;
