"""Create `store_build`, which writes a build in one round trip."""

from alembic import op

revision = "0003"
down_revision = "0002"

CREATE_FUNCTION = """
CREATE FUNCTION store_build(
    p_user_id uuid, p_session_id uuid, p_id uuid, p_updated_at timestamptz,
    p_is_deleted boolean, p_document text, p_max_build_count bigint,
    OUT outcome text, OUT stored_document text
) LANGUAGE plpgsql AS $$
DECLARE
    stored builds;
    new_revision bigint;
BEGIN
    -- The lock on the user's row is held until commit. Revisions therefore become visible in
    -- order, so a cursor cannot skip one, and the statements below see every earlier write.
    SELECT build_revision + 1 INTO new_revision FROM users
    WHERE id = p_user_id AND EXISTS (SELECT FROM user_sessions WHERE id = p_session_id)
    FOR NO KEY UPDATE;
    IF NOT FOUND THEN
        outcome := 'revoked';
        RETURN;
    END IF;

    SELECT * INTO stored FROM builds WHERE user_id = p_user_id AND id = p_id;
    IF stored.updated_at >= p_updated_at THEN
        outcome := 'superseded';
        stored_document := stored.document;
        RETURN;
    END IF;

    -- Only a new or revived build adds to the count.
    IF NOT p_is_deleted AND stored.is_deleted IS NOT FALSE AND (
        SELECT count(*) FROM builds WHERE user_id = p_user_id AND NOT is_deleted
    ) >= p_max_build_count THEN
        outcome := 'over_limit';
        RETURN;
    END IF;

    UPDATE users SET build_revision = new_revision WHERE id = p_user_id;
    INSERT INTO builds (user_id, id, revision, updated_at, is_deleted, document)
    VALUES (p_user_id, p_id, new_revision, p_updated_at, p_is_deleted, p_document)
    ON CONFLICT (user_id, id) DO UPDATE
    SET revision = new_revision, updated_at = p_updated_at,
        is_deleted = p_is_deleted, document = p_document;
    outcome := 'stored';
END
$$
"""


def upgrade() -> None:
    op.execute(CREATE_FUNCTION)


def downgrade() -> None:
    op.execute("DROP FUNCTION store_build")
