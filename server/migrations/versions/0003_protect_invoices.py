"""Protect invoices"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute(
        """
        CREATE FUNCTION refuse_invoice_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            RAISE integrity_constraint_violation USING MESSAGE = 'An issued invoice cannot change';
        END $$;

        CREATE TRIGGER refuse_invoice_change BEFORE UPDATE OR DELETE OR TRUNCATE ON invoices
        FOR EACH STATEMENT EXECUTE FUNCTION refuse_invoice_change();
        """
    )


def downgrade() -> None:
    op.execute("DROP FUNCTION refuse_invoice_change CASCADE")
