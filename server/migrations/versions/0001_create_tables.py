"""Create tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "apple_revocations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_apple_revocations")),
    )
    op.create_table(
        "auth_users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("apple_subject", sa.Text(), nullable=True),
        sa.Column("google_subject", sa.Text(), nullable=True),
        sa.Column("apple_refresh_token", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_users")),
        sa.UniqueConstraint("apple_subject", name=op.f("uq_auth_users_apple_subject")),
        sa.UniqueConstraint("google_subject", name=op.f("uq_auth_users_google_subject")),
        sa.UniqueConstraint("phone", name=op.f("uq_auth_users_phone")),
    )
    op.create_table(
        "driver_locations",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("heading", sa.Double(), nullable=False),
        sa.Column("recorded_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_driver_locations")),
    )
    with op.batch_alter_table("driver_locations", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_driver_locations_order_id_recorded_at"),
            ["order_id", "recorded_at"],
            unique=False,
        )
        batch_op.create_index(
            batch_op.f("ix_driver_locations_recorded_at"),
            ["recorded_at"],
            unique=False,
            postgresql_using="brin",
            postgresql_with={"autosummarize": "on"},
        )

    op.create_table(
        "invoice_counter",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("last_number", sa.BigInteger(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_invoice_counter_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoice_counter")),
    )
    op.create_table(
        "map_places",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "city",
                "village",
                "district",
                "main_road",
                "street",
                "landmark",
                "point_of_interest",
                "address",
                name="placekind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("spellings", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("literal_names", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("boundary", sa.Text(), nullable=True),
        sa.Column("district_ar", sa.Text(), nullable=True),
        sa.Column("district_en", sa.Text(), nullable=True),
        sa.Column("city_ar", sa.Text(), nullable=True),
        sa.Column("city_en", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_map_places")),
    )
    with op.batch_alter_table("map_places", schema=None) as batch_op:
        batch_op.create_index(
            "ix_map_places_building_location",
            [sa.literal_column("point(lng, lat)")],
            unique=False,
            postgresql_using="gist",
            postgresql_where=sa.text("kind IN ('landmark', 'point_of_interest', 'address')"),
        )
        batch_op.create_index(
            "ix_map_places_city_location",
            [sa.literal_column("point(lng, lat)")],
            unique=False,
            postgresql_using="gist",
            postgresql_where=sa.text("kind IN ('city')"),
        )
        batch_op.create_index(
            "ix_map_places_district_location",
            [sa.literal_column("point(lng, lat)")],
            unique=False,
            postgresql_using="gist",
            postgresql_where=sa.text("kind IN ('district')"),
        )
        batch_op.create_index(
            "ix_map_places_village_location",
            [sa.literal_column("point(lng, lat)")],
            unique=False,
            postgresql_using="gist",
            postgresql_where=sa.text("kind IN ('village')"),
        )

    op.create_table(
        "outbox_events",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("namespace", sa.Text(), nullable=False),
        sa.Column("room", sa.Text(), nullable=False),
        sa.Column("payload", sa.JSON(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_events")),
    )
    op.create_table(
        "phone_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("wrong_attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_phone_codes")),
    )
    with op.batch_alter_table("phone_codes", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_phone_codes_phone"), ["phone"], unique=False)

    op.create_table(
        "place_search_keys",
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("place_id", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
    )
    with op.batch_alter_table("place_search_keys", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_place_search_keys_key"),
            ["key"],
            unique=False,
            postgresql_include=["place_id", "lat", "lng"],
        )

    op.create_table(
        "street_segments",
        sa.Column("place_id", sa.Integer(), nullable=False),
        sa.Column("path", sa.Text(), nullable=False),
        sa.Column("west", sa.Double(), nullable=False),
        sa.Column("south", sa.Double(), nullable=False),
        sa.Column("east", sa.Double(), nullable=False),
        sa.Column("north", sa.Double(), nullable=False),
    )
    with op.batch_alter_table("street_segments", schema=None) as batch_op:
        batch_op.create_index(
            "ix_street_segments_bounds",
            [sa.literal_column("box(point(west, south), point(east, north))")],
            unique=False,
            postgresql_using="gist",
        )

    op.create_table(
        "used_nonces",
        sa.Column("nonce_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("nonce_hash", name=op.f("pk_used_nonces")),
    )
    op.create_table(
        "vehicle_types",
        sa.Column(
            "code",
            sa.Enum(
                "pickup",
                "van",
                "box",
                name="vehiclecode",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name_ar", sa.Text(), nullable=False),
        sa.Column("name_en", sa.Text(), nullable=False),
        sa.Column("capacity_text_ar", sa.Text(), nullable=False),
        sa.Column("capacity_text_en", sa.Text(), nullable=False),
        sa.Column("base_fare_halalas", sa.Integer(), nullable=False),
        sa.Column("per_km_halalas", sa.Integer(), nullable=False),
        sa.Column("min_fare_halalas", sa.Integer(), nullable=False),
        sa.Column("loader_fee_halalas", sa.Integer(), nullable=False),
        sa.Column("cargo_volume_liters", sa.Integer(), nullable=False),
        sa.Column("cargo_length_cm", sa.Integer(), nullable=False),
        sa.Column("active", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.CheckConstraint(
            "base_fare_halalas >= 0 AND per_km_halalas >= 0 AND min_fare_halalas > 0 AND loader_fee_halalas >= 0",
            name=op.f("ck_vehicle_types_tariff"),
        ),
        sa.CheckConstraint(
            "cargo_volume_liters > 0 AND cargo_length_cm > 0",
            name=op.f("ck_vehicle_types_cargo_size"),
        ),
        sa.PrimaryKeyConstraint("code", name=op.f("pk_vehicle_types")),
    )
    op.create_table(
        "auth_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_user_id"],
            ["auth_users.id"],
            name=op.f("fk_auth_tokens_auth_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_tokens")),
    )
    with op.batch_alter_table("auth_tokens", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_auth_tokens_auth_user_id"), ["auth_user_id"], unique=False
        )

    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_user_id", sa.Uuid(), nullable=True),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum(
                "ar", "en", name="language", native_enum=False, create_constraint=True, length=32
            ),
            nullable=False,
        ),
        sa.Column("push_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_user_id"],
            ["auth_users.id"],
            name=op.f("fk_customers_auth_user_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
        sa.UniqueConstraint("auth_user_id", name=op.f("uq_customers_auth_user_id")),
    )
    op.create_table(
        "drivers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("verified", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("available", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "vehicle_code",
            sa.Enum(
                "pickup",
                "van",
                "box",
                name="vehiclecode",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("plate", sa.Text(), nullable=False),
        sa.Column("vehicle_model", sa.Text(), nullable=False),
        sa.Column("rating_avg", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["vehicle_code"], ["vehicle_types.code"], name=op.f("fk_drivers_vehicle_code")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_drivers")),
    )
    op.create_table(
        "driver_tokens",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"],
            ["drivers.id"],
            name=op.f("fk_driver_tokens_driver_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_driver_tokens")),
    )
    with op.batch_alter_table("driver_tokens", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_driver_tokens_driver_id"), ["driver_id"], unique=False)

    op.create_table(
        "notification_permissions",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("granted", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_notification_permissions_customer_id")
        ),
        sa.PrimaryKeyConstraint("customer_id", name=op.f("pk_notification_permissions")),
    )
    op.create_table(
        "orders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column(
            "vehicle_code",
            sa.Enum(
                "pickup",
                "van",
                "box",
                name="vehiclecode",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "abandoned",
                "searching",
                "assigned",
                "arrived_pickup",
                "loading",
                "in_transit",
                "delivered",
                "completed",
                "cancelled",
                "expired",
                name="orderstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("idempotency_key", sa.Text(), nullable=True),
        sa.Column("request_hash", sa.Text(), nullable=True),
        sa.Column("pickup_lat", sa.Double(), nullable=False),
        sa.Column("pickup_lng", sa.Double(), nullable=False),
        sa.Column("pickup_label", sa.Text(), nullable=False),
        sa.Column("pickup_note", sa.Text(), nullable=True),
        sa.Column("dropoff_lat", sa.Double(), nullable=False),
        sa.Column("dropoff_lng", sa.Double(), nullable=False),
        sa.Column("dropoff_label", sa.Text(), nullable=False),
        sa.Column("dropoff_note", sa.Text(), nullable=True),
        sa.Column("distance_meters", sa.Integer(), nullable=False),
        sa.Column("duration_seconds", sa.Integer(), nullable=False),
        sa.Column("distance_estimated", sa.Boolean(), nullable=False),
        sa.Column("polyline", sa.Text(), nullable=False),
        sa.Column("item_description", sa.Text(), nullable=True),
        sa.Column("item_counts", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("loader_count", sa.Integer(), nullable=False),
        sa.Column("delivery_code", sa.Text(), nullable=True),
        sa.Column("delivery_code_attempt_count", sa.Integer(), nullable=False),
        sa.Column("billed_km", sa.Integer(), nullable=False),
        sa.Column("base_fare_halalas", sa.Integer(), nullable=False),
        sa.Column("distance_fare_halalas", sa.Integer(), nullable=False),
        sa.Column("minimum_fare_supplement_halalas", sa.Integer(), nullable=False),
        sa.Column("loader_fee_halalas", sa.Integer(), nullable=False),
        sa.Column("quoted_halalas", sa.Integer(), nullable=False),
        sa.Column("vat_halalas", sa.Integer(), nullable=False),
        sa.Column("total_halalas", sa.Integer(), nullable=False),
        sa.Column(
            "payment_method",
            sa.Enum(
                "wallet",
                "card",
                "applepay",
                name="paymentmethod",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "payment_status",
            sa.Enum(
                "pending",
                "held",
                "captured",
                "refunded",
                "failed",
                name="orderpaymentstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("card_brand", sa.Text(), nullable=True),
        sa.Column("card_last4", sa.Text(), nullable=True),
        sa.Column("cancel_reason", sa.Text(), nullable=True),
        sa.Column("cancel_fee_halalas", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("assigned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rating_prompted", sa.Boolean(), nullable=False),
        sa.CheckConstraint(
            "(status NOT IN ('assigned', 'arrived_pickup', 'loading', 'in_transit')) OR driver_id IS NOT NULL",
            name=op.f("ck_orders_driver_assigned"),
        ),
        sa.CheckConstraint(
            "cancel_fee_halalas BETWEEN 0 AND total_halalas", name=op.f("ck_orders_cancel_fee")
        ),
        sa.CheckConstraint(
            "quoted_halalas = base_fare_halalas + distance_fare_halalas + minimum_fare_supplement_halalas + loader_fee_halalas AND total_halalas = quoted_halalas + vat_halalas",
            name=op.f("ck_orders_price_sum"),
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_orders_customer_id")
        ),
        sa.ForeignKeyConstraint(["driver_id"], ["drivers.id"], name=op.f("fk_orders_driver_id")),
        sa.ForeignKeyConstraint(
            ["vehicle_code"], ["vehicle_types.code"], name=op.f("fk_orders_vehicle_code")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_orders")),
        sa.UniqueConstraint(
            "customer_id", "idempotency_key", name=op.f("uq_orders_customer_id_idempotency_key")
        ),
    )
    with op.batch_alter_table("orders", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_orders_customer_id_created_at_id"),
            ["customer_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(batch_op.f("ix_orders_driver_id"), ["driver_id"], unique=False)
        batch_op.create_index(
            "ix_orders_pending_payment",
            ["created_at"],
            unique=False,
            postgresql_where=sa.text("status = 'pending_payment'"),
        )
        batch_op.create_index(
            "ix_orders_search_deadline",
            ["search_expires_at"],
            unique=False,
            postgresql_where=sa.text("status = 'searching'"),
        )
        batch_op.create_index(
            "uq_orders_active_customer",
            ["customer_id"],
            unique=True,
            postgresql_where=sa.text(
                "status IN ('searching', 'assigned', 'arrived_pickup', 'loading', 'in_transit', 'delivered')"
            ),
        )
        batch_op.create_index(
            "uq_orders_active_driver",
            ["driver_id"],
            unique=True,
            postgresql_where=sa.text(
                "status IN ('assigned', 'arrived_pickup', 'loading', 'in_transit')"
            ),
        )

    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_photos_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
    )
    with op.batch_alter_table("photos", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_photos_customer_id_created_at"),
            ["customer_id", "created_at"],
            unique=False,
        )

    op.create_table(
        "saved_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("last4", sa.Text(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column("provider_token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_saved_cards_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_cards")),
    )
    with op.batch_alter_table("saved_cards", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_saved_cards_customer_id"), ["customer_id"], unique=False
        )
        batch_op.create_index(
            "ix_saved_cards_deleted",
            ["deleted_at"],
            unique=False,
            postgresql_where=sa.text("deleted_at NOTNULL"),
        )

    op.create_table(
        "saved_places",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "home",
                "work",
                "other",
                name="savedplacekind",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_saved_places_customer_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_places")),
    )
    with op.batch_alter_table("saved_places", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_saved_places_customer_id"), ["customer_id"], unique=False
        )
        batch_op.create_index(
            "uq_saved_places_home_and_work",
            ["customer_id", "kind"],
            unique=True,
            postgresql_where=sa.text("kind != 'other'"),
        )

    op.create_table(
        "wallets",
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("balance_halalas", sa.Integer(), nullable=False),
        sa.CheckConstraint("balance_halalas >= 0", name=op.f("ck_wallets_balance")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_wallets_customer_id")
        ),
        sa.PrimaryKeyConstraint("customer_id", name=op.f("pk_wallets")),
    )
    op.create_table(
        "chat_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column(
            "sender_role",
            sa.Enum(
                "customer",
                "driver",
                name="chatrole",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("client_message_id", sa.Uuid(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_chat_messages_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_chat_messages_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chat_messages")),
        sa.UniqueConstraint(
            "order_id",
            "client_message_id",
            name=op.f("uq_chat_messages_order_id_client_message_id"),
        ),
    )
    with op.batch_alter_table("chat_messages", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_chat_messages_order_id_sent_at_id"),
            ["order_id", "sent_at", "id"],
            unique=False,
        )

    op.create_table(
        "invoices",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.BigInteger(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("seller_name_ar", sa.Text(), nullable=False),
        sa.Column("seller_name_en", sa.Text(), nullable=False),
        sa.Column("seller_address_ar", sa.Text(), nullable=False),
        sa.Column("seller_address_en", sa.Text(), nullable=False),
        sa.Column("seller_vat_number", sa.Text(), nullable=False),
        sa.Column("lines", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("taxable_halalas", sa.Integer(), nullable=False),
        sa.Column("vat_halalas", sa.Integer(), nullable=False),
        sa.Column("total_halalas", sa.Integer(), nullable=False),
        sa.Column("qr_code", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_invoices_order_id")),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("number", name=op.f("uq_invoices_number")),
    )
    op.create_table(
        "order_status_changes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "abandoned",
                "searching",
                "assigned",
                "arrived_pickup",
                "loading",
                "in_transit",
                "delivered",
                "completed",
                "cancelled",
                "expired",
                name="orderstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("driver_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["driver_id"], ["drivers.id"], name=op.f("fk_order_status_changes_driver_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_order_status_changes_order_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_order_status_changes")),
    )
    with op.batch_alter_table("order_status_changes", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_order_status_changes_order_id"), ["order_id"], unique=False
        )

    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("idempotency_key", sa.Text(), nullable=False),
        sa.Column(
            "source_type",
            sa.Enum(
                "new_card",
                "saved_card",
                "apple_pay",
                name="sourcetype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("saved_card_id", sa.Uuid(), nullable=True),
        sa.Column("amount_halalas", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "requires_action",
                "failed",
                "authorized",
                "captured",
                "released",
                "capture_failed",
                name="paymentstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("captured_halalas", sa.Integer(), nullable=False),
        sa.Column("verification_url", sa.Text(), nullable=True),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("failure_message", sa.Text(), nullable=True),
        sa.Column("card_brand", sa.Text(), nullable=True),
        sa.Column("card_last4", sa.Text(), nullable=True),
        sa.Column("requested_capture_halalas", sa.Integer(), nullable=True),
        sa.Column("release_requested", sa.Boolean(), nullable=False),
        sa.Column("refund_halalas", sa.Integer(), nullable=False),
        sa.Column(
            "refund_status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                name="refundstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unsettled_since", sa.DateTime(timezone=True), nullable=False),
        sa.Column("settlement_attempted_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "NOT (release_requested AND requested_capture_halalas IS NOT NULL)",
            name=op.f("ck_payments_one_intent"),
        ),
        sa.CheckConstraint("amount_halalas > 0", name=op.f("ck_payments_amount")),
        sa.CheckConstraint(
            "captured_halalas BETWEEN 0 AND amount_halalas", name=op.f("ck_payments_captured")
        ),
        sa.CheckConstraint(
            "refund_halalas BETWEEN 0 AND captured_halalas", name=op.f("ck_payments_refund")
        ),
        sa.CheckConstraint(
            "requested_capture_halalas BETWEEN 1 AND amount_halalas",
            name=op.f("ck_payments_requested_capture"),
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_payments_customer_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_payments_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint(
            "customer_id", "idempotency_key", name=op.f("uq_payments_customer_id_idempotency_key")
        ),
    )
    with op.batch_alter_table("payments", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_payments_order_id"), ["order_id"], unique=False)
        batch_op.create_index(
            "ix_payments_unsettled",
            ["settlement_attempted_at"],
            unique=False,
            postgresql_where=sa.text(
                "(status IN ('pending', 'requires_action') OR refund_status = 'pending' OR (status = 'authorized' AND (release_requested OR requested_capture_halalas IS NOT NULL)))"
            ),
        )
        batch_op.create_index(
            "uq_payments_live_order",
            ["order_id"],
            unique=True,
            postgresql_where=sa.text(
                "status IN ('pending', 'requires_action', 'authorized', 'captured') AND NOT release_requested"
            ),
        )

    op.create_table(
        "pending_alerts",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("order_version", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending_payment",
                "abandoned",
                "searching",
                "assigned",
                "arrived_pickup",
                "loading",
                "in_transit",
                "delivered",
                "completed",
                "cancelled",
                "expired",
                name="orderstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_pending_alerts_order_id")
        ),
        sa.PrimaryKeyConstraint("order_id", "order_version", name=op.f("pk_pending_alerts")),
    )
    with op.batch_alter_table("pending_alerts", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_pending_alerts_due_at"), ["due_at"], unique=False)

    op.create_table(
        "photo_attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("report_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_photo_attachments_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["photos.id"], name=op.f("fk_photo_attachments_photo_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photo_attachments")),
    )
    with op.batch_alter_table("photo_attachments", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_photo_attachments_order_id"), ["order_id"], unique=False
        )
        batch_op.create_index(
            batch_op.f("ix_photo_attachments_photo_id"), ["photo_id"], unique=False
        )

    op.create_table(
        "ratings",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("driver_id", sa.Uuid(), nullable=False),
        sa.Column("stars", sa.Integer(), nullable=False),
        sa.Column("review", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("stars BETWEEN 1 AND 5", name=op.f("ck_ratings_stars")),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_ratings_customer_id")
        ),
        sa.ForeignKeyConstraint(["driver_id"], ["drivers.id"], name=op.f("fk_ratings_driver_id")),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_ratings_order_id")),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_ratings")),
    )
    with op.batch_alter_table("ratings", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_ratings_customer_id"), ["customer_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_ratings_driver_id"), ["driver_id"], unique=False)

    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("client_report_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "damage",
                "missing_item",
                "not_delivered",
                "extra_charge",
                "other",
                name="reportcategory",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("resolution", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_reports_customer_id")
        ),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_reports_order_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint(
            "order_id", "client_report_id", name=op.f("uq_reports_order_id_client_report_id")
        ),
    )
    with op.batch_alter_table("reports", schema=None) as batch_op:
        batch_op.create_index(batch_op.f("ix_reports_customer_id"), ["customer_id"], unique=False)
        batch_op.create_index(batch_op.f("ix_reports_resolved_at"), ["resolved_at"], unique=False)

    op.create_table(
        "share_links",
        sa.Column("order_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["order_id"], ["orders.id"], name=op.f("fk_share_links_order_id")),
        sa.PrimaryKeyConstraint("order_id", name=op.f("pk_share_links")),
        sa.UniqueConstraint("token", name=op.f("uq_share_links_token")),
    )
    op.create_table(
        "wallet_transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "topup",
                "payment",
                "refund",
                name="transactiontype",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("amount_halalas", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "succeeded",
                "failed",
                name="transactionstatus",
                native_enum=False,
                create_constraint=True,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("order_id", sa.Uuid(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("manual_reference", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "CASE type WHEN 'topup' THEN amount_halalas > 0 WHEN 'payment' THEN amount_halalas < 0 ELSE amount_halalas <> 0 END",
            name=op.f("ck_wallet_transactions_amount_sign"),
        ),
        sa.ForeignKeyConstraint(
            ["customer_id"], ["customers.id"], name=op.f("fk_wallet_transactions_customer_id")
        ),
        sa.ForeignKeyConstraint(
            ["order_id"], ["orders.id"], name=op.f("fk_wallet_transactions_order_id")
        ),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_wallet_transactions_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wallet_transactions")),
        sa.UniqueConstraint("order_id", "type", name=op.f("uq_wallet_transactions_order_id_type")),
    )
    with op.batch_alter_table("wallet_transactions", schema=None) as batch_op:
        batch_op.create_index(
            batch_op.f("ix_wallet_transactions_customer_id_created_at_id"),
            ["customer_id", "created_at", "id"],
            unique=False,
        )
        batch_op.create_index(
            "ix_wallet_transactions_pending",
            ["customer_id"],
            unique=False,
            postgresql_where=sa.text("status = 'pending'"),
        )
        batch_op.create_index(
            "uq_wallet_transactions_payment",
            ["payment_id", "type", sa.literal_column("(amount_halalas > 0)")],
            unique=True,
        )


def downgrade() -> None:
    with op.batch_alter_table("wallet_transactions", schema=None) as batch_op:
        batch_op.drop_index("uq_wallet_transactions_payment")
        batch_op.drop_index(
            "ix_wallet_transactions_pending", postgresql_where=sa.text("status = 'pending'")
        )
        batch_op.drop_index(batch_op.f("ix_wallet_transactions_customer_id_created_at_id"))

    op.drop_table("wallet_transactions")
    op.drop_table("share_links")
    with op.batch_alter_table("reports", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_reports_resolved_at"))
        batch_op.drop_index(batch_op.f("ix_reports_customer_id"))

    op.drop_table("reports")
    with op.batch_alter_table("ratings", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_ratings_driver_id"))
        batch_op.drop_index(batch_op.f("ix_ratings_customer_id"))

    op.drop_table("ratings")
    with op.batch_alter_table("photo_attachments", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_photo_attachments_photo_id"))
        batch_op.drop_index(batch_op.f("ix_photo_attachments_order_id"))

    op.drop_table("photo_attachments")
    with op.batch_alter_table("pending_alerts", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_pending_alerts_due_at"))

    op.drop_table("pending_alerts")
    with op.batch_alter_table("payments", schema=None) as batch_op:
        batch_op.drop_index(
            "uq_payments_live_order",
            postgresql_where=sa.text(
                "status IN ('pending', 'requires_action', 'authorized', 'captured') AND NOT release_requested"
            ),
        )
        batch_op.drop_index(
            "ix_payments_unsettled",
            postgresql_where=sa.text(
                "(status IN ('pending', 'requires_action') OR refund_status = 'pending' OR (status = 'authorized' AND (release_requested OR requested_capture_halalas IS NOT NULL)))"
            ),
        )
        batch_op.drop_index(batch_op.f("ix_payments_order_id"))

    op.drop_table("payments")
    with op.batch_alter_table("order_status_changes", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_order_status_changes_order_id"))

    op.drop_table("order_status_changes")
    op.drop_table("invoices")
    with op.batch_alter_table("chat_messages", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_chat_messages_order_id_sent_at_id"))

    op.drop_table("chat_messages")
    op.drop_table("wallets")
    with op.batch_alter_table("saved_places", schema=None) as batch_op:
        batch_op.drop_index(
            "uq_saved_places_home_and_work", postgresql_where=sa.text("kind != 'other'")
        )
        batch_op.drop_index(batch_op.f("ix_saved_places_customer_id"))

    op.drop_table("saved_places")
    with op.batch_alter_table("saved_cards", schema=None) as batch_op:
        batch_op.drop_index(
            "ix_saved_cards_deleted", postgresql_where=sa.text("deleted_at NOTNULL")
        )
        batch_op.drop_index(batch_op.f("ix_saved_cards_customer_id"))

    op.drop_table("saved_cards")
    with op.batch_alter_table("photos", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_photos_customer_id_created_at"))

    op.drop_table("photos")
    with op.batch_alter_table("orders", schema=None) as batch_op:
        batch_op.drop_index(
            "uq_orders_active_driver",
            postgresql_where=sa.text(
                "status IN ('assigned', 'arrived_pickup', 'loading', 'in_transit')"
            ),
        )
        batch_op.drop_index(
            "uq_orders_active_customer",
            postgresql_where=sa.text(
                "status IN ('searching', 'assigned', 'arrived_pickup', 'loading', 'in_transit', 'delivered')"
            ),
        )
        batch_op.drop_index(
            "ix_orders_search_deadline", postgresql_where=sa.text("status = 'searching'")
        )
        batch_op.drop_index(
            "ix_orders_pending_payment", postgresql_where=sa.text("status = 'pending_payment'")
        )
        batch_op.drop_index(batch_op.f("ix_orders_driver_id"))
        batch_op.drop_index(batch_op.f("ix_orders_customer_id_created_at_id"))

    op.drop_table("orders")
    op.drop_table("notification_permissions")
    with op.batch_alter_table("driver_tokens", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_driver_tokens_driver_id"))

    op.drop_table("driver_tokens")
    op.drop_table("drivers")
    op.drop_table("customers")
    with op.batch_alter_table("auth_tokens", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_auth_tokens_auth_user_id"))

    op.drop_table("auth_tokens")
    op.drop_table("vehicle_types")
    op.drop_table("used_nonces")
    with op.batch_alter_table("street_segments", schema=None) as batch_op:
        batch_op.drop_index("ix_street_segments_bounds", postgresql_using="gist")

    op.drop_table("street_segments")
    with op.batch_alter_table("place_search_keys", schema=None) as batch_op:
        batch_op.drop_index(
            batch_op.f("ix_place_search_keys_key"), postgresql_include=["place_id", "lat", "lng"]
        )

    op.drop_table("place_search_keys")
    with op.batch_alter_table("phone_codes", schema=None) as batch_op:
        batch_op.drop_index(batch_op.f("ix_phone_codes_phone"))

    op.drop_table("phone_codes")
    op.drop_table("outbox_events")
    with op.batch_alter_table("map_places", schema=None) as batch_op:
        batch_op.drop_index(
            "ix_map_places_village_location",
            postgresql_using="gist",
            postgresql_where=sa.text("kind IN ('village')"),
        )
        batch_op.drop_index(
            "ix_map_places_district_location",
            postgresql_using="gist",
            postgresql_where=sa.text("kind IN ('district')"),
        )
        batch_op.drop_index(
            "ix_map_places_city_location",
            postgresql_using="gist",
            postgresql_where=sa.text("kind IN ('city')"),
        )
        batch_op.drop_index(
            "ix_map_places_building_location",
            postgresql_using="gist",
            postgresql_where=sa.text("kind IN ('landmark', 'point_of_interest', 'address')"),
        )

    op.drop_table("map_places")
    op.drop_table("invoice_counter")
    with op.batch_alter_table("driver_locations", schema=None) as batch_op:
        batch_op.drop_index(
            batch_op.f("ix_driver_locations_recorded_at"),
            postgresql_using="brin",
            postgresql_with={"autosummarize": "on"},
        )
        batch_op.drop_index(batch_op.f("ix_driver_locations_order_id_recorded_at"))

    op.drop_table("driver_locations")
    op.drop_table("auth_users")
    op.drop_table("apple_revocations")
