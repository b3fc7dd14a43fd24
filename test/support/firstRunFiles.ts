// The least that an empty database must be given.

export const UNIT = 'unit-1'
export const CITY = { type: 'Polygon', coordinates: [[[27.4, 53.8], [27.7, 53.8], [27.7, 54], [27.4, 54], [27.4, 53.8]]] }
export const FLEET = `plate,model,class,body,telematics_id,full_range_km\n4127 KM-7,Volkswagen Polo,economy,saloon,${UNIT},600\n`
