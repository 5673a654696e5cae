import type { SettingTexts } from './settingTexts';

/** The texts of the curve values while the bank's rates type is unknown. */
export const rateCurves = {
  rates_type: {
    label: 'Stick curve formula',
    term: 'rates type',
    help: 'Chooses how the three numbers of each axis become a rotation speed. Every type can fly the same way. The numbers mean different things in each, so check all four curves after a change, collective included.',
  },
  roll_rc_rate: {
    label: 'Roll curve strength',
    term: 'RC rate',
    help: 'The main number of the roll curve. The rates type decides whether it sets the speed at full stick or the liveliness near centre. Raise it to roll faster.',
    lowEnd: 'Slower',
    highEnd: 'Faster',
  },
  roll_srate: {
    label: 'Roll curve near full stick',
    term: 'super rate',
    help: 'Shapes the outer part of the roll curve. The rates type decides whether it is the speed at full stick, an addition to it, or only the shape.',
    lowEnd: 'Less',
    highEnd: 'More',
  },
  roll_expo: {
    label: 'Roll calmness at mid-stick',
    term: 'expo',
    help: 'Flattens the middle of the roll curve and leaves full stick as it is. Raise it if small corrections feel twitchy; lower it if the aileron stick feels dead and then sudden.',
    lowEnd: 'Direct',
    highEnd: 'Calmer',
  },
  pitch_rc_rate: {
    label: 'Flip curve strength',
    term: 'pitch RC rate',
    help: 'The main number of the elevator curve. The rates type decides whether it sets the speed at full stick or the liveliness near centre. Raise it to flip faster.',
    lowEnd: 'Slower',
    highEnd: 'Faster',
  },
  pitch_srate: {
    label: 'Flip curve near full stick',
    term: 'pitch super rate',
    help: 'Shapes the outer part of the elevator curve. The rates type decides whether it is the speed at full stick, an addition to it, or only the shape.',
    lowEnd: 'Less',
    highEnd: 'More',
  },
  pitch_expo: {
    label: 'Flip calmness at mid-stick',
    term: 'pitch expo',
    help: 'Flattens the middle of the elevator curve and leaves full stick as it is. Raise it if the nose is hard to place in a hover; lower it for a more even stick.',
    lowEnd: 'Direct',
    highEnd: 'Calmer',
  },
  yaw_rc_rate: {
    label: 'Pirouette curve strength',
    term: 'yaw RC rate',
    help: 'The main number of the rudder curve. The rates type decides whether it sets the speed at full stick or the liveliness near centre. Raise it to pirouette faster.',
    lowEnd: 'Slower',
    highEnd: 'Faster',
  },
  yaw_srate: {
    label: 'Pirouette curve near full stick',
    term: 'yaw super rate',
    help: 'Shapes the outer part of the rudder curve. The rates type decides whether it is the speed at full stick, an addition to it, or only the shape.',
    lowEnd: 'Less',
    highEnd: 'More',
  },
  yaw_expo: {
    label: 'Rudder calmness at mid-stick',
    term: 'yaw expo',
    help: 'Flattens the middle of the rudder curve and leaves full stick as it is. Raise it if you nudge the tail by accident while working the collective.',
    lowEnd: 'Direct',
    highEnd: 'Calmer',
  },
  collective_rc_rate: {
    label: 'Blade pitch curve strength',
    term: 'collective RC rate',
    help: 'The main number of the collective curve. The rates type decides whether it sets the blade pitch at full stick or the slope near centre. Keep the result within the collective limit.',
    lowEnd: 'Less',
    highEnd: 'More',
  },
  collective_srate: {
    label: 'Blade pitch near full stick',
    term: 'collective super rate',
    help: 'Shapes the outer part of the collective curve. The rates type decides whether it is the blade pitch at full stick, an addition to it, or only the shape.',
    lowEnd: 'Less',
    highEnd: 'More',
  },
  collective_expo: {
    label: 'Collective calmness',
    term: 'collective expo',
    help: 'Gives less blade pitch around the middle of the stick, with the same at its ends. Most pilots keep it at 0; raise it if height is hard to hold.',
    lowEnd: 'Direct',
    highEnd: 'Calmer',
  },
} satisfies SettingTexts;
