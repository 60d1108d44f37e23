CREATE TABLE widget_layouts (
    user_id uuid PRIMARY KEY REFERENCES users,
    widgets jsonb NOT NULL
);
