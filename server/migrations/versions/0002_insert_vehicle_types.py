"""Insert vehicle types"""

from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.execute(
        """
        INSERT INTO vehicle_types (
            code, name_ar, name_en, capacity_text_ar, capacity_text_en,
            base_fare_halalas, per_km_halalas, min_fare_halalas, loader_fee_halalas,
            cargo_volume_liters, cargo_length_cm
        ) VALUES
            ('pickup', 'ونيت', 'Pickup truck', 'كنبة أو ثلاجة', 'A sofa or a fridge',
             3500, 400, 4500, 3000, 3000, 230),
            ('van', 'فان', 'Van', 'غرفة واحدة، مغلقة', 'One room, covered',
             5000, 500, 6000, 4000, 8000, 300),
            ('box', 'دينا', 'Box truck', 'شقة كاملة', 'A whole flat',
             12000, 800, 15000, 7000, 24000, 500)
        """
    )


def downgrade() -> None:
    op.execute("DELETE FROM vehicle_types")
