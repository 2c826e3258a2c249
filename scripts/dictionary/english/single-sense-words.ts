import { createWordSet } from "@/utils/collections";
import type { PartOfSpeech } from "@/models/part-of-speech";

/** Common words whose other senses are too rare for a gloss: "kozľa" for "kid". Model-labelled. */
export const SINGLE_SENSE_WORDS: Partial<Record<PartOfSpeech, Set<string>>> = {
    noun: createWordSet(
        "achievement activity advantage aim air alcohol ambassador amendment annual architect arm arms army arrival",
        "art aspect attitude author avenue award basis bass battery bean beef being belt bird bridge bull bureau bush",
        "cake car cat ceiling celebration celebrity ceremony champion cheer chicken clay collector combination comedy",
        "commissioner couch crush dating dawn death definition departure description desire devil discussion dive",
        "door dragon drawing economy engineer episode expedition expense explosion face fact factor family fellow",
        "fishing fool fountain fracture freedom gallery generation ghost god governor hail hero hill hip house hunter",
        "hunting interior invasion invitation jacket jewel junk kid killing knock knowledge leader liberty life",
        "location lock lord lover magazine management meal member minister mountain muscle music name neck net",
        "newspaper nightmare opposite option painter pan payment penny pet pig pile pine pledge portrait presence",
        "president prime product professor pulse pump puppet rat reader resident road romance routine runner saint",
        "sake satellite scandal seed shake shock shoe shooter shoulder soda song spit stack sweep teaching team tech",
        "ticket town traffic truck user vehicle verdict version village violation virus window wish wizard writer",
    ),
    verb: createWordSet(
        "accompany alter assure attach ban bark bat bite bless bomb book bore borrow breathe broadcast bug buy buzz",
        "calculate celebrate centre chase chew classify coin color colour combine concentrate confirm convert create",
        "crowd cure damn dance date declare delete depart design destroy die dig doubt drink drown dust eat educate",
        "encounter explain explode force forget graduate grip happen hunt impress initiate install invent invite jump",
        "justify kick lap lend listen log marry milk murder negotiate occur open pan parade picture plant pledge",
        "polish possess praise pray preserve pretend promise punch recommend retain sack screw send shed sign sleep",
        "sound spit spring spy steal stress survive swallow swim thunder translate trip understand wait warn water",
        "welcome write",
    ),
    adj: createWordSet(
        "afraid alive amateur amazing anonymous aware blind blue contrary crazy difficult distant domestic done dry",
        "dull dumb economic elementary expert extensive far fat finished flying foreign former friendly glad going",
        "handsome historical holy hostile hungry hurt identical impossible injured junior liquid married medium",
        "mental mere merry minute naked nervous next opposite ordinary original outer permanent plastic poor popular",
        "sad slight social sorry tired upper weird wet whole",
    ),
};
