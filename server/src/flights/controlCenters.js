import geolib from "geolib";

import { findAirport } from "../reference/airports.js";

// The main airline airports of each US air route traffic control centre.
const AIRPORTS_BY_CENTER = {
  ZAB: "ABQ AMA ELP FLG PHX ROW SAF TUS",
  ZAN: "ANC FAI JNU KTN",
  ZAU: "AZO BMI CID CMI FWA GRR MDW MKE MLI MSN ORD PIA SBN",
  ZBW: "ALB BDL BGR BOS BTV MHT PVD PWM SYR",
  ZDC: "BWI CHO DCA FAY IAD ILM ORF RDU RIC ROA",
  ZDV: "ASE COS CPR DEN DRO EGE GJT LBF RAP",
  ZFW: "ABI DAL DFW LBB MAF MLU OKC SHV",
  ZHN: "HNL KOA LIH OGG",
  ZHU: "AUS BTR CRP GPT HOU IAH LFT MFE MOB MSY SAT",
  ZID: "CMH CRW CVG DAY EVV IND LEX SDF",
  ZJX: "CAE CHS DAB ECP JAX MCO MYR PNS SAV SFB TLH VPS",
  ZKC: "COU ICT MCI SGF STL TUL",
  ZLA: "BFL BUR LAS LAX ONT PSP SAN SBA SGU SNA YUM",
  ZLC: "BIL BOI BZN GTF IDA JAC MSO SLC",
  ZMA: "EYW FLL MIA MLB PBI RSW SRQ TPA",
  ZME: "BNA HSV JAN LIT MEM XNA",
  ZMP: "BIS DLH DSM FAR FSD GRB LNK MSP OMA TVC",
  ZNY: "ABE AVP BGM EWR HPN ISP JFK LGA MDT PHL",
  ZOA: "FAT MRY OAK RNO SFO SJC SMF",
  ZOB: "BUF CAK CLE DTW FNT LAN PIT ROC TOL",
  ZSE: "EUG GEG MFR PDX PSC RDM SEA",
  ZSU: "SJU STT",
  ZTL: "AGS ATL AVL BHM CHA CLT GSO GSP MGM TRI TYS",
  ZUA: "GUM",
};

const referenceAirports = Object.entries(AIRPORTS_BY_CENTER).flatMap(([center, iataCodes]) =>
  iataCodes.split(" ").map((iata) => ({ ...findAirport(iata), center })),
);

/** Returns the control centre of a US airport, approximated by that of the nearest listed airport. */
export function findControlCenter(airport) {
  const listedAirport = referenceAirports.find(({ iata }) => iata === airport.iata);
  return (listedAirport ?? geolib.findNearest(airport, referenceAirports)).center;
}
