import { randomUUID } from 'node:crypto';
import { openInNode, nodeSqlite } from '../nodeSqlite';
import { addPriceItems } from '@/db/priceItems';
const device:any={now:()=>new Date(),newId:randomUUID,region:{locale:'en-US',country:'US',currency:'USD'}};
const t=async(n:string,f:()=>any)=>{const s=process.cpuUsage();const r=await f();const u=process.cpuUsage(s);console.log(n,Math.round((u.user+u.system)/1000));return r};
(async()=>{
for(const drop of [0,1,0,1,0,1]){const c=nodeSqlite();const db=await openInNode(device,c);
if(drop)await c.exec('drop trigger mirror_priceItems_insert');
const items=Array.from({length:5000},(_,i)=>({name:'Item '+i,kind:'material' as const,unit:'',unitPriceCents:i,aliases:[]}));
await t('import drop='+drop,()=>db.write(tx=>addPriceItems(tx,items)));}
const c=nodeSqlite();const cols=Array.from({length:15},(_,i)=>i);await c.exec(`create table x(${cols.map(i=>'c'+i)})`);
const j=JSON.stringify(Array.from({length:800},()=>[randomUUID(),randomUUID(),'material','Brass elbow 3 in',1,'',3000,'book',randomUUID(),'Brass elbow 3 in',false,null,[],true,3]));
for(let k=0;k<2;k++){
await t('plain',async()=>{for(let i=0;i<50;i++)await c.query(`insert into x select ${cols.map(i=>'value ->> '+i)} from json_each(?)`,[j])});
await t('path',async()=>{for(let i=0;i<50;i++)await c.query(`insert into x select ${cols.map(i=>`value ->> '$[${i}]'`)} from json_each(?)`,[j])});
await t('jsonb',async()=>{for(let i=0;i<50;i++)await c.query(`insert into x with r as materialized (select jsonb(value) as value from json_each(?)) select ${cols.map(i=>`value ->> '$[${i}]'`)} from r`,[j])});}
})();
