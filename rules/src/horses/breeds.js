import {termsIn} from '../common/search.js';
import {createVocabulary} from './vocabulary.js';

const breeds = createVocabulary(`
  Thoroughbred | TB | OTTB | English Thoroughbred | Pur-sang | Vollblut | xx
  Irish Sport Horse | ISH | Irish Sports Horse | Irish Hunter
  Dutch Warmblood | KWPN
  Quarter Horse | American Quarter Horse | AQH | AQHA | QH
  Arabian | Arab | Purebred Arabian | ox
  Connemara | Connemara Pony | Connie
  Hanoverian | Hannoveraner | Hann
  Irish Draught | ID | RID | Irish Draft
  Icelandic | Icelandic Horse | Islandpferd | Islandshäst
  Andalusian | PRE | Pura Raza Española | Pure Spanish Horse
  Friesian | Frisian | Fries | KFPS
  Holsteiner | Holstein | Holst
  Oldenburg | Oldenburger | OLD
  Selle Français | SF | French Saddle Horse
  Belgian Warmblood | BWP
  Trakehner | Trak
  Westphalian | Westfalen | Westfale | Westf
  Warmblood | WB
  Cob
  Gypsy Cob | Irish Cob | Gypsy Vanner | Traditional Cob | Tinker
  Welsh Mountain Pony | Welsh Section A | Welsh A
  Welsh Pony | Welsh Section B | Welsh B
  Welsh Pony of Cob Type | Welsh Section C | Welsh C
  Welsh Cob | Welsh Section D | Welsh D
  New Forest | New Forest Pony | NF
  Shetland | Shetland Pony
  Haflinger | Avelignese
  Paint Horse | American Paint Horse | APHA | Paint
  Appaloosa | Appy | ApHC
  Standardbred | STB | American Trotter
  Lusitano | PSL | Puro Sangue Lusitano
  Morgan | Morgan Horse
  Fjord | Norwegian Fjord | Fjording
  Anglo-Arabian | Anglo-Arab | AA
  Akhal-Teke | Teke
  American Cream Draft
  American Saddlebred | Saddlebred | ASB
  Anglo European | AES
  Ardennes | Ardennais
  Australian Stock Horse | ASH
  Azteca
  Barb | Berber
  Bavarian Warmblood
  Belgian Draught | Belgian Draft | Brabant
  Black Forest | Schwarzwälder
  Boerperd
  Boulonnais
  Breton
  British Riding Pony
  British Sport Horse | SHB(GB)
  British Spotted Pony
  Brumby
  Budyonny | Budenny
  Camargue
  Campolina
  Canadian Horse | Cheval Canadien
  Caspian
  Chincoteague
  Cleveland Bay | CB
  Clydesdale | Clyde
  Comtois
  Criollo | Crioulo
  Curly Horse | Bashkir Curly
  Dales | Dales Pony
  Danish Warmblood | DWB | Dansk Varmblod
  Dartmoor | Dartmoor Pony
  Dole | Dølehest
  Don
  Dutch Harness Horse | Tuigpaard
  Eriskay
  Exmoor | Exmoor Pony
  Falabella
  Fell | Fell Pony
  Finnhorse | Suomenhevonen
  Franches-Montagnes | Freiberger
  Frederiksborg
  French Saddle Pony | Poney Français de Selle | PFS
  French Trotter | Trotteur Français | TF
  Gelderlander
  German Riding Pony | Deutsches Reitpony | DRP
  German Sport Horse | Deutsches Sportpferd | DSP
  Gotland Pony | Russ
  Hackney
  Highland | Highland Pony
  Hucul | Hutsul
  Jutland
  Kathiawari
  Kerry Bog Pony
  Kladruber
  Knabstrupper | Knabstrup
  Konik
  Lipizzaner | Lipizzan
  Mangalarga Marchador
  Maremmano
  Marwari
  Mecklenburger
  Menorquín
  Mérens | Ariégeois
  Miniature Horse | American Miniature | Mini
  Missouri Fox Trotter | MFT
  Mongolian
  Murgese
  Mustang
  Nonius
  Noriker | Pinzgauer
  North Swedish Horse | Nordsvensk
  Orlov Trotter
  Part-bred Arabian | PBA | Half-Arabian
  Paso Fino
  Percheron
  Peruvian Paso
  Polish Sport Horse
  Polo Pony | Polo Argentino
  Pony of the Americas | POA
  Pottok
  Rhinelander | Rheinländer
  Rocky Mountain Horse
  Shagya Arabian | Shagya
  Shire
  Suffolk Punch | Suffolk
  Swedish Warmblood | SWB
  Swiss Warmblood
  Tennessee Walking Horse | TWH | Tennessee Walker
  Waler
  Welsh Part-bred | WPB
  Wielkopolski
  Württemberger
  Zangersheide | Z
`);

/** The best few breeds for what has been typed so far. */
export const suggestBreeds = breeds.suggest;

/** Every way in which a record may name this breed: "TB" is also "Thoroughbred". */
export const breedSpellings = breed =>
  breed ? [breed, ...breeds.synonyms(breed)] : [];

/** The words that find a horse of this breed: "ISH x TB" is also found by "thoroughbred". */
export const breedTerms = breed =>
  breed
    ? termsIn([breed, ...breeds.spellingsWithin(breed)].join(' ')).join(' ')
    : '';
