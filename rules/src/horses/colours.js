import {createVocabulary} from './vocabulary.js';

/** The best few coat colours for what has been typed so far. */
export const {suggest: suggestColours} = createVocabulary(`
  Bay | b
  Chestnut | ch | Chesnut | Sorrel
  Grey | Gray | gr
  Black | blk
  Dark bay | Mahogany bay | Black bay
  Brown | br | Seal brown
  Bright bay | Blood bay
  Liver chestnut | Dark chestnut
  Flaxen chestnut
  Dapple grey | Dapple gray | Dappled grey
  Flea-bitten grey | Flea-bitten gray | Fleabitten
  Iron grey | Iron gray | Steel grey | Steel gray
  Rose grey | Rose gray
  Dun | Bay dun | Yellow dun
  Red dun
  Blue dun | Grullo | Grulla | Mouse dun
  Buckskin
  Palomino
  Piebald | Black and white
  Skewbald | Brown and white
  Pinto | Coloured | Colored | Paint
  Tobiano
  Overo | Frame overo
  Tovero
  Sabino
  Splashed white
  Roan
  Blue roan
  Bay roan
  Strawberry roan | Red roan | Chestnut roan
  Leopard spotted | Appaloosa
  Blanket spotted | Appaloosa blanket
  Few-spot
  Cremello | Blue-eyed cream
  Perlino
  Smoky black
  Smoky cream
  Silver dapple | Silver black | Taffy
  Silver bay
  Champagne
  Pearl
  Mushroom
  White
`);
