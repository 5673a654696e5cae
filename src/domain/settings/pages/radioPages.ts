import type { GroupLayout } from './groupLayout';

export const SWITCHES_GROUPS = [
  {
    id: 'modes',
    isTable: true,
    rows: [
      { key: 'aux.*.mode_id' },
      { key: 'aux.*.aux_channel' },
      { key: 'aux.*.range_start' },
      { key: 'aux.*.range_end' },
      { key: 'aux.*.logic' },
      { key: 'aux.*.linked_mode_id' },
    ],
  },
  {
    id: 'arming',
    isCollapsed: true,
    rows: [{ key: 'auto_disarm_delay', sliderRange: [0, 60] }],
  },
] as const satisfies readonly GroupLayout[];

export const TELEMETRY_GROUPS = [
  {
    id: 'telemetrySensors',
    rows: [{ key: 'telemetry_sensors[*]' }],
  },
  {
    id: 'telemetryLink',
    rows: [
      { key: 'feature.TELEMETRY' },
      { key: 'crsf_telemetry_mode' },
      { key: 'crsf_telemetry_link_rate' },
      { key: 'crsf_telemetry_link_ratio' },
    ],
  },
  {
    id: 'telemetryWiring',
    isCollapsed: true,
    rows: [{ key: 'tlm_inverted' }, { key: 'tlm_halfduplex' }, { key: 'tlm_pinswap' }],
  },
] as const satisfies readonly GroupLayout[];

export const PORTS_GROUPS = [
  {
    id: 'ports',
    isTable: true,
    rows: [
      { key: 'serial.*.function_mask' },
      { key: 'serial.*.msp_baud' },
      { key: 'serial.*.gps_baud' },
      { key: 'serial.*.telemetry_baud' },
      { key: 'serial.*.blackbox_baud' },
    ],
  },
  {
    id: 'extraPorts',
    isCollapsed: true,
    rows: [{ key: 'feature.SOFTSERIAL' }],
  },
] as const satisfies readonly GroupLayout[];

export const RECEIVER_GROUPS = [
  {
    id: 'channelMap',
    rows: [
      { key: 'map.A' },
      { key: 'map.E' },
      { key: 'map.R' },
      { key: 'map.C' },
      { key: 'map.T' },
      { key: 'map.1' },
      { key: 'map.2' },
      { key: 'map.3' },
    ],
  },
  {
    id: 'channelFailsafe',
    isTable: true,
    rows: [{ key: 'rxfail.*.mode' }, { key: 'rxfail.*.value', sliderRange: [875, 2125] }],
  },
  {
    id: 'throttleRange',
    rows: [
      { key: 'rc_min_throttle' },
      { key: 'rc_max_throttle' },
      { key: 'rc_arm_throttle', sliderRange: [950, 1150] },
    ],
  },
  {
    id: 'stickRange',
    rows: [
      { key: 'rc_center', sliderRange: [1450, 1550] },
      { key: 'rc_deflection', sliderRange: [350, 600] },
      { key: 'deadband', sliderRange: [0, 30] },
      { key: 'yaw_deadband', sliderRange: [0, 30] },
    ],
  },
  {
    id: 'validChannelRange',
    isCollapsed: true,
    rows: [
      { key: 'rx_pulse_min', sliderRange: [750, 1000] },
      { key: 'rx_pulse_max', sliderRange: [2000, 2250] },
    ],
  },
  {
    id: 'receiverProtocol',
    isCollapsed: true,
    rows: [{ key: 'feature.RX_SERIAL' }, { key: 'serialrx_provider' }],
  },
  {
    id: 'receiverWiring',
    isCollapsed: true,
    rows: [
      { key: 'serialrx_inverted' },
      { key: 'serialrx_halfduplex' },
      { key: 'serialrx_pinswap' },
    ],
  },
  {
    id: 'signalStrength',
    isCollapsed: true,
    rows: [
      { key: 'rssi_channel' },
      { key: 'feature.RSSI_ADC' },
      { key: 'rssi_scale', sliderRange: [50, 200] },
      { key: 'rssi_offset', sliderRange: [-50, 50] },
      { key: 'rssi_invert' },
    ],
  },
  {
    id: 'failsafeProcedure',
    isCollapsed: true,
    rows: [
      { key: 'failsafe_delay', sliderRange: [2, 50] },
      { key: 'failsafe_procedure' },
      { key: 'failsafe_switch_mode' },
      { key: 'failsafe_throttle', sliderRange: [900, 2000] },
      { key: 'failsafe_off_delay', sliderRange: [0, 200] },
      { key: 'failsafe_throttle_low_delay', sliderRange: [0, 300] },
    ],
  },
  {
    id: 'otherReceivers',
    isCollapsed: true,
    rows: [
      { key: 'feature.RX_PPM' },
      { key: 'feature.RX_PARALLEL_PWM' },
      { key: 'feature.RX_MSP' },
      { key: 'feature.RX_SPI' },
    ],
  },
] as const satisfies readonly GroupLayout[];
