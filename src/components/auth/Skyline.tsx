import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { VehicleArtwork } from '@/components/vehicles/VehicleArtwork';
import { skylineColors } from '@/constants/theme';

const VIEW_WIDTH = 390;
const VIEW_HEIGHT = 230;
const TRUCK_WIDTH = 246;
const TRUCK_BOTTOM = 14;

// The low blocks and the road run past the view box, to fill a wider screen.
const BLOCKS =
  'M-400 194v-50h70v-30h44v42h60v-56h38v34h66v-18h52v30h48v-62h34v48h122v-41h30v53h78v-22h40v26h52v-36h34v28h61v-66h34v56h57v-26h40v44h56v-60h36v38h70v-24h48v40h120v52z';
const FAISALIAH_TOWER = 'M88 194 106 62h16l18 132zM107 52l7-40 7 40z';
const KINGDOM_TOWER = 'M191 194c0-70 2-130 7-180 2 28 8 42 17 42s15-14 17-42c5 50 7 110 7 180z';
const ROAD = 'M-400 194H790v36H-400z';

/** A box truck in front of Riyadh's towers. */
export function Skyline({ height }: { height: number }) {
  const scale = height / VIEW_HEIGHT;
  return (
    <View aria-hidden style={[styles.container, { height, paddingBottom: TRUCK_BOTTOM * scale }]}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={300} cy={50} r={38} fill={skylineColors.sun} />
        <G fill={skylineColors.building}>
          <Path d={BLOCKS} />
          <Path d={FAISALIAH_TOWER} />
          <Circle cx={114} cy={56} r={7} />
          <Path d={KINGDOM_TOWER} />
        </G>
        <Path d="M198 20h34" stroke={skylineColors.building} strokeWidth={4} />
        <Path d={ROAD} fill={skylineColors.road} />
      </Svg>
      <VehicleArtwork code="box" width={TRUCK_WIDTH * scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'flex-end' },
});
