export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface LocationPreset extends Coordinates {
  label: string;
}

export const locationPresets = {
  gyeongbokgung: {
    label: 'Gyeongbokgung, Seoul',
    latitude: 37.5796,
    longitude: 126.977,
  },
  hongdae: {label: 'Hongdae, Seoul', latitude: 37.5532, longitude: 126.9222},
  seolleung: {
    label: 'Seolleung, Seoul',
    latitude: 37.5088,
    longitude: 127.0489,
  },
  songdo: {label: 'Songdo, Incheon', latitude: 37.3925, longitude: 126.639},
  suwon: {
    label: 'Hwaseong Fortress, Suwon',
    latitude: 37.2818,
    longitude: 127.0137,
  },
  sejong: {label: 'Sejong', latitude: 36.48, longitude: 127.29},
  gangneung: {
    label: 'Gyeongpo, Gangneung',
    latitude: 37.7951,
    longitude: 128.8966,
  },
  jeonju: {
    label: 'Hanok Village, Jeonju',
    latitude: 35.815,
    longitude: 127.153,
  },
  gyeongju: {
    label: 'Cheomseongdae, Gyeongju',
    latitude: 35.8347,
    longitude: 129.219,
  },
  haeundae: {label: 'Haeundae, Busan', latitude: 35.1631, longitude: 129.1636},
  jeju: {label: 'Jeju City Hall', latitude: 33.4996, longitude: 126.5312},
  seogwipo: {
    label: 'Olle Market, Seogwipo',
    latitude: 33.2502,
    longitude: 126.5632,
  },
  ulleung: {
    label: 'Nari Basin, Ulleungdo',
    latitude: 37.5222,
    longitude: 130.8697,
  },
  districtBorder: {
    label: 'Near the Jongno-gu and Jung-gu border',
    latitude: 37.571,
    longitude: 126.9769,
  },
  tsushima: {label: 'Tsushima, Japan', latitude: 34.2, longitude: 129.29},
  tokyo: {label: 'Tokyo, Japan', latitude: 35.6812, longitude: 139.7671},
} satisfies Record<string, LocationPreset>;

export type LocationPresetName = keyof typeof locationPresets;
